import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { AccountScreen } from '@/features/account/account-screen';
import { AiEditScreen } from '@/features/ai/ai-edit-screen';
import { TextToImageScreen } from '@/features/ai/text-to-image-screen';
import { CompressScreen } from '@/features/compress/compress-screen';
import { ConvertScreen } from '@/features/convert/convert-screen';
import { EditorScreen } from '@/features/editor/editor-screen';
import { HistoryScreen } from '@/features/history/history-screen';
import { HomeScreen } from '@/features/home/home-screen';
import { JobProgressScreen } from '@/features/jobs/job-progress-screen';
import { PaywallScreen } from '@/features/paywall/paywall-screen';
import { PdfScreen } from '@/features/pdf/pdf-screen';
import { ResizeScreen } from '@/features/resize/resize-screen';
import { ResultScreen } from '@/features/result/result-screen';
import { PrivacyScreen } from '@/features/settings/privacy-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { VideoGifScreen } from '@/features/video-gif/video-gif-screen';

import type { RootRoutes, TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  // React Navigation reads 'left' as the start side.
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tabs.Screen name="Tools" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

/** No screen is a native modal, because iOS would draw it over the sheets and toasts. */
export function RootNavigator(): ReactElement {
  return (
    // On iOS 26 a swipe anywhere goes back by default, which would take the drags of sliders, strips and dividers.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="convert" component={ConvertScreen} />
      <Stack.Screen name="compress" component={CompressScreen} />
      <Stack.Screen name="resize" component={ResizeScreen} />
      <Stack.Screen name="pdf" component={PdfScreen} />
      <Stack.Screen name="ai_edit" component={AiEditScreen} />
      <Stack.Screen name="text_to_image" component={TextToImageScreen} />
      <Stack.Screen name="video_gif" component={VideoGifScreen} />
      <Stack.Screen name="editor" component={EditorScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="JobProgress" component={JobProgressScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
