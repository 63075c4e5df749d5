import { createAnnouncementScheduler } from './announcementScheduler';

const FIRST_ANNOUNCEMENT = [0.5, 'To the school. Ahead.'];

/** Polls every 0.5 s, and returns the time and the text of each announcement. */
function listAnnouncements(durationS, getOverrides) {
  const scheduler = createAnnouncementScheduler();
  const announcements = [];
  for (let timeS = 0; timeS <= durationS; timeS += 0.5) {
    const cue = {
      actionKey: 'ahead',
      isFinal: false,
      instructions: ['Ahead.'],
      contextSentences: ['To the school.'],
      ...getOverrides(timeS),
    };
    const text = scheduler.pollAnnouncement(cue, timeS * 1000);
    if (text !== null) announcements.push([timeS, text]);
  }
  return announcements;
}

describe('createAnnouncementScheduler', () => {
  it('announces an unchanged cue once', () => {
    expect(listAnnouncements(60, () => ({}))).toEqual([FIRST_ANNOUNCEMENT]);
  });

  it('announces progress every 15 s, without the context', () => {
    expect(
      listAnnouncements(40, (timeS) => ({ instructions: [`${Math.floor(timeS)} m.`] })),
    ).toEqual([
      [0.5, 'To the school. 0 m.'],
      [15.5, '15 m.'],
      [30.5, '30 m.'],
    ]);
  });

  it('announces no progress for a final cue', () => {
    expect(
      listAnnouncements(40, (timeS) => ({ isFinal: true, instructions: [`${timeS}`] })),
    ).toHaveLength(1);
  });

  it('announces a new action after 0.5 s', () => {
    const announcements = listAnnouncements(
      30,
      (timeS) => timeS >= 20 && { actionKey: 'left', instructions: ['Left.'] },
    );
    expect(announcements).toEqual([FIRST_ANNOUNCEMENT, [20.5, 'Left.']]);
  });

  it('skips a direction that lasts for one poll', () => {
    const announcements = listAnnouncements(
      30,
      (timeS) => timeS === 20 && { actionKey: 'left', instructions: ['Left.'] },
    );
    expect(announcements).toEqual([FIRST_ANNOUNCEMENT]);
  });

  it('lets each announcement finish while the action keeps changing', () => {
    const announcements = listAnnouncements(20, (timeS) => ({ actionKey: `${Math.floor(timeS)}` }));
    expect(announcements.map(([timeS]) => timeS)).toEqual([0.5, 8.5, 12.5, 16.5]);
  });

  it('announces only the new sentence of a changed context', () => {
    const announcements = listAnnouncements(
      30,
      (timeS) => timeS >= 20 && { contextSentences: ['To the school.', 'Low accuracy.'] },
    );
    expect(announcements).toEqual([FIRST_ANNOUNCEMENT, [20, 'Low accuracy. Ahead.']]);
  });
});
