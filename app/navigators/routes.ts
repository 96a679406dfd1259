import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

export type RouteParams = {
  Welcome: undefined
  Home: undefined
  Scope: undefined
  Format: undefined
  Reports: { keepsScope: boolean }
  EcgPicker: undefined
  ReportDetails: undefined
  AiDataset: undefined
  Progress: { jobId: string }
  Result: { jobId: string }
  History: undefined
  About: undefined
  Privacy: undefined
}

export type AppNavigation = NativeStackNavigationProp<RouteParams>

export type ScreenProps<T extends keyof RouteParams> = NativeStackScreenProps<RouteParams, T>
