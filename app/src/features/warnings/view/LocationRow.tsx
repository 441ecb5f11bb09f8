import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Rest, Row } from '../../../components/ui/Card';
import { Icon, IconCircle } from '../../../components/ui/Icon';
import { LevelPill, Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { formatTime } from '../../../locales/times';
import { selectLocationStatus } from '../../../location/selectors';
import { useAppSelector } from '../../../store/hooks';
import type { MonitoredLocation } from '../../../store/selectors';
import { LEVEL_TONES, useTheme } from '../../../theme/theme';
import { stalenessOf } from '../wording';

const OLD_POSITION_MS = 30 * 60_000;

export function LocationRow({ location }: { location: MonitoredLocation }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { key, label, postalCode, warnings, freshness } = location;
  const isCurrent = key === 'current';
  const status = useAppSelector((state) => (isCurrent ? selectLocationStatus(state) : 'ok'));
  const oldFixAt = useAppSelector(
    ({ location: { updatedAt }, status: { now } }) =>
      isCurrent && updatedAt && now - Date.parse(updatedAt) > OLD_POSITION_MS && updatedAt,
  );
  const [highest] = warnings;
  const isKnown = status === 'ok';
  const calm = isKnown && freshness === 'fresh' ? theme.safe : theme.unknown;
  const about = [isKnown ? postalCode : t(`location.${status}`), highest && t('warnings.count', { count: warnings.length })];

  return (
    <Card
      edge={highest ? LEVEL_TONES[highest.level].fill : calm.onFill}
      onPress={() =>
        isKnown || highest
          ? navigation.navigate('LocationWarnings', { locationKey: key })
          : navigation.navigate('Tabs', { screen: 'Places' })
      }
    >
      <Row>
        <IconCircle name={isCurrent ? 'navigate' : 'location'} />
        <Rest>
          <Text kind="title">{label ?? t('warnings.current')}</Text>
          <Text kind="meta">{about.filter(Boolean).join(' · ')}</Text>
          {highest ? (
            <LevelPill level={highest.level} />
          ) : (
            isKnown && <Pill label={t(freshness === 'unchecked' ? 'warnings.unchecked' : 'warnings.none')} tone={calm} />
          )}
          {freshness === 'stale' && <Text kind="meta">{stalenessOf(location)}</Text>}
          {!!oldFixAt && <Text kind="meta">{t('warnings.positionFrom', { time: formatTime(oldFixAt) })}</Text>}
        </Rest>
        <Icon name="chevron-forward" size={20} color={theme.muted} />
      </Row>
    </Card>
  );
}
