import type { ToolId } from '@pixmill/contract/tools';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InputFile } from '@/features/picker/input-file';

export type TabRoutes = { Tools: undefined; History: undefined; Account: undefined };

interface ToolParams {
  inputs?: InputFile[];
  prompt?: string;
  /** The stored edit that the editor resumes. */
  sessionId?: string;
}

/** Each tool's route is named by its `toolId`. */
export type RootRoutes = Record<ToolId, ToolParams | undefined> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  JobProgress: { jobId: string };
  Result: { jobId: string };
  Paywall: { requiredUnits?: number } | undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type RootScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootRoutes {}
  }
}
