import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { askForBackgroundLocation, switchCurrentLocation } from '../../../location/access';
import { askForNotifications } from '../../../notifications/listen';
import { useAppDispatch } from '../../../store/hooks';
import { finishOnboarding } from '../../../store/settings.slice';
import type { AppThunk } from '../../../store/store';

const askForLocation = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(switchCurrentLocation(true));
  if (getState().location.permission === 'foreground') await dispatch(askForBackgroundLocation());
};

const CARDS = [
  { name: 'welcome', icon: 'warning', ask: undefined },
  { name: 'location', icon: 'navigate', ask: askForLocation },
  { name: 'notifications', icon: 'notifications', ask: askForNotifications },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState(0);
  const { name, icon, ask } = CARDS[step]!;
  const next = () => (step + 1 < CARDS.length ? setStep(step + 1) : dispatch(finishOnboarding()));
  return (
    <Screen title={t(`onboarding.${name}.title`)} subtitle={t('onboarding.step', { step: step + 1 })} icon={icon}>
      <Card>
        <Text>{t(`onboarding.${name}.text`)}</Text>
      </Card>
      {ask && <Button label={t(`onboarding.${name}.allow`)} onPress={() => dispatch(ask()).finally(next)} />}
      <Button kind={ask ? 'outlined' : 'filled'} label={t(ask ? 'onboarding.skip' : 'onboarding.next')} onPress={next} />
    </Screen>
  );
}
