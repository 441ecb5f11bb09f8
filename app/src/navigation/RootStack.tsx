import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { FeedbackScreen } from '../features/feedback/view/FeedbackScreen';
import { OnboardingScreen } from '../features/onboarding/view/OnboardingScreen';
import { PlaceEditorScreen } from '../features/places/view/PlaceEditorScreen';
import { LocationWarningsScreen } from '../features/warnings/view/LocationWarningsScreen';
import { WarningDetailScreen } from '../features/warnings/view/WarningDetailScreen';
import { tray } from '../notifications/tray';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { receivePush } from '../sync/refresh';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef();
  const onboardingDone = useAppSelector((state) => state.settings.onboardingDone);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return tray.onTap((data, shownAt) => {
      if (data.kind !== 'warning') return;
      dispatch(receivePush(data, shownAt));
      navigation.navigate('WarningDetail', { id: data.id });
    });
  }, [isReady, dispatch, navigation]);

  return (
    <NavigationContainer ref={navigation} onReady={() => setReady(true)} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false }}>
        {onboardingDone ? <Screen name="Tabs" component={Tabs} /> : <Screen name="Onboarding" component={OnboardingScreen} />}
        <Screen name="LocationWarnings" component={LocationWarningsScreen} />
        <Screen name="WarningDetail" component={WarningDetailScreen} />
        <Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <Screen name="Feedback" component={FeedbackScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
