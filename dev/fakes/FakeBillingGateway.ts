import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  BillingGateway,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/gateways/billing/BillingGateway';

const ACCOUNT_STORAGE_KEY = 'dev.storeAccount';

/**
 * A sandbox store. The account is stored outside the app's own keys, so it outlives a restart and
 * a reinstall. The receipt belongs to one instance, so a new install has to restore.
 */
export class FakeBillingGateway implements BillingGateway {
  /** The result of the next purchase. `UNAVAILABLE` also makes the store unreachable to restore. */
  purchaseOutcome: PurchaseOutcome = 'PURCHASED';
  private hasReceipt = false;

  async purchase(): Promise<PurchaseOutcome> {
    if (this.purchaseOutcome === 'PURCHASED') await this.completePurchase();
    return this.purchaseOutcome;
  }

  async restore(): Promise<RestoreOutcome> {
    if (this.purchaseOutcome === 'UNAVAILABLE') return 'UNAVAILABLE';
    this.hasReceipt = (await AsyncStorage.getItem(ACCOUNT_STORAGE_KEY)) === 'true';
    return this.hasReceipt ? 'RESTORED' : 'NOT_OWNED';
  }

  async isOwned(): Promise<boolean> {
    return this.hasReceipt;
  }

  /** Also stands for the later approval of a pending purchase. */
  async completePurchase(): Promise<void> {
    await this.setAccountOwnership(true);
    this.hasReceipt = true;
  }

  /** True stands for a purchase on another phone, false for a refund. */
  async setAccountOwnership(isOwned: boolean): Promise<void> {
    await AsyncStorage.setItem(ACCOUNT_STORAGE_KEY, String(isOwned));
  }
}
