import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LevelPill } from '../../../components/ui/Pill';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import type { StackProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocations } from '../../../store/selectors';
import { LEVEL_TONES } from '../../../theme/theme';
import { stalenessOf, validityOf } from '../wording';

export function LocationWarningsScreen({ route, navigation }: StackProps<'LocationWarnings'>) {
  const { t } = useTranslation();
  const location = useAppSelector(selectLocations).find(({ key }) => key === route.params.locationKey);
  if (!location) return null;
  const { label, postalCode, warnings, freshness } = location;
  return (
    <Screen title={label ?? t('warnings.current')} subtitle={postalCode ?? undefined}>
      {freshness === 'stale' && <Text kind="label">{stalenessOf(location)}</Text>}
      {warnings.map((warning) => (
        <Card
          key={warning.id}
          edge={LEVEL_TONES[warning.level].fill}
          onPress={() => navigation.navigate('WarningDetail', { id: warning.id })}
        >
          <LevelPill level={warning.level} />
          <Text kind="title">{warning.headline}</Text>
          <Text kind="meta">{`${t(`sources.${warning.source}`)}\n${validityOf(warning)}`}</Text>
        </Card>
      ))}
      {warnings.length === 0 && (
        <EmptyState
          icon={freshness === 'fresh' ? 'shield-checkmark-outline' : 'help-circle-outline'}
          text={t(freshness === 'unchecked' ? 'warnings.unchecked' : 'warnings.noneHere')}
        />
      )}
    </Screen>
  );
}
