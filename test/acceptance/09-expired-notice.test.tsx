import { screen } from '@testing-library/react-native';

import { lightTheme } from '@/theme';

import { createNotice, createTimestamp } from '../factories';
import { getBackgroundColor, renderNoticesTab } from '../support/noticeScreens';

const backend = {
  notices: [createNotice({ title: '断水のお知らせ', expiresAt: createTimestamp(-1) })],
};

describe('acceptance check 9: a notice whose expiresAt has passed', () => {
  it('is labelled expired', async () => {
    await renderNoticesTab({ backend });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('is greyed', async () => {
    await renderNoticesTab({ backend });

    expect(screen.getByText('断水のお知らせ')).toHaveStyle({
      color: lightTheme.colors.textSecondary,
    });
    expect(getBackgroundColor('断水のお知らせ')).toBe(lightTheme.colors.surfaceMuted);
  });
});
