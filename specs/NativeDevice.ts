import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getCurrencyCode(): string | null;
  /** May be a numeric UN M.49 area code, such as `419` for Latin America. */
  getRegionCode(): string | null;
  getAppVersion(): string;
  isCameraDenied(): boolean;
}

// Codegen requires this lookup to be the default export.
export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
