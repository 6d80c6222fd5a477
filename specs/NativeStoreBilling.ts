import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type EntitlementEvent = {
  productId: string;
  status: string;
};

/**
 * A status is `owned`, `notOwned`, `pending`, `cancelled` or `revoked`. A store error rejects with
 * the code `failed` (the payment was refused or not verified) or `unavailable` (any other error).
 */
export interface Spec extends TurboModule {
  /** Resolves the localized price. */
  getPrice(productId: string): Promise<string>;
  /** Presents the payment sheet and resolves a status. Calls must not overlap. */
  purchaseProduct(productId: string): Promise<string>;
  /** Resolves a status from the store's server. On iOS it may present a sign-in sheet. */
  restorePurchase(productId: string): Promise<string>;
  /** Resolves a status from the store's local record. */
  getEntitlement(productId: string): Promise<string>;
  /** Emits only after the first call of one of the methods above. */
  readonly onEntitlementChanged: CodegenTypes.EventEmitter<EntitlementEvent>;
}

// Codegen requires this lookup to be the default export.
export default TurboModuleRegistry.get<Spec>('NativeStoreBilling');
