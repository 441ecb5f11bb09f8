import type { Warning } from '@disaster-warning/core';
import { i18n } from '../../locales/i18n';
import { formatTime } from '../../locales/times';
import type { MonitoredLocation } from '../../store/selectors';

export const validityOf = ({ onset, expires }: Warning) =>
  i18n.t(expires ? 'warnings.validity' : 'warnings.openEnded', {
    from: formatTime(onset),
    until: expires && formatTime(expires),
  });

export const stalenessOf = ({ checkedAt }: MonitoredLocation) =>
  [i18n.t('warnings.stale'), checkedAt && formatTime(checkedAt)].filter(Boolean).join(' · ');

export const plainTextOf = (warning: Warning) =>
  [
    `${i18n.t(`levels.${warning.level}`)}: ${warning.headline}`,
    warning.text,
    warning.instruction,
    validityOf(warning),
    warning.issuer,
  ]
    .filter(Boolean)
    .join('\n\n');
