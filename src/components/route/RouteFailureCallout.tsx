import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { WalkingRouteState } from '@/hooks/guidance/useWalkingRoute';

interface RouteFailureCalloutProps {
  state: WalkingRouteState;
}

/** Says why the requested route is missing, and what the map shows in its place. */
export function RouteFailureCallout({ state }: RouteFailureCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  const { route, failure, isOffRoute, retryRequest } = state;
  if (failure === null) return null;

  function getMessage(): string {
    if (route === null) return t('guidance.route.straightLineWarning');
    if (isOffRoute) return t('guidance.route.offRoute');
    return t('guidance.route.previousRoute', {
      option: t(`guidance.route.options.${route.option}`),
    });
  }

  return (
    <Callout
      tone="caution"
      icon={failure === 'offline' ? 'cloud-offline' : 'alert-circle'}
      title={t(`guidance.route.failures.${failure}`)}
      message={getMessage()}
      action={
        failure === 'requestFailed'
          ? { label: t('common.retry'), onPress: retryRequest }
          : undefined
      }
    />
  );
}
