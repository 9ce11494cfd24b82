/** Types `useNavigation` for every screen. No tab takes parameters. */
declare namespace ReactNavigation {
  interface RootParamList {
    Today: undefined;
    Log: undefined;
    Trends: undefined;
    Insights: undefined;
    Settings: undefined;
  }
}
