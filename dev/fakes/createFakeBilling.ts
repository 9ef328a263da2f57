import AsyncStorage from '@react-native-async-storage/async-storage';
import { addYears, subMinutes } from 'date-fns';
import { z } from 'zod';

import type { Billing, Offer, OfferOutcome, PurchaseOutcome, ReceiptOutcome } from '../../src/services/billing';
import type { TokenStore } from '../../src/services/device';
import type { FakeSettings } from '../fakeSettings';

const PURCHASE_STORAGE_KEY = 'dev.purchase';
const SLOW_DELAY_MS = 6_000;
const OFFER: Offer = { priceText: '£29.99', billingPeriod: 'year' };

const purchaseSchema = z.object({ receipt: z.string(), sessionToken: z.string().nullable() });
type Purchase = z.infer<typeof purchaseSchema>;

interface FakeBilling extends Billing {
  /** Stores a valid receipt, as the store does when it approves a pending purchase or renews. */
  approvePurchase(): Promise<void>;
  /** Stores a receipt whose expiry has passed. */
  expireSeason(): Promise<void>;
}

/**
 * A store that keeps one purchase per phone. `entitlement` returns it only to the session that bought or
 * restored it, so the next test login stays on the free tier until it calls `restore`.
 */
export function createFakeBilling(settings: FakeSettings, tokenStore: TokenStore): FakeBilling {
  async function saveReceipt(receipt: string): Promise<void> {
    const purchase: Purchase = { receipt, sessionToken: await tokenStore.getToken() };
    await AsyncStorage.setItem(PURCHASE_STORAGE_KEY, JSON.stringify(purchase));
  }

  async function issueReceipt(expiresAt: Date): Promise<string> {
    const receipt = `dev-season:${expiresAt.toISOString()}`;
    await saveReceipt(receipt);
    return receipt;
  }

  async function waitForStore(): Promise<void> {
    if (settings.billingMode === 'noAnswer') await new Promise(() => undefined);
    if (settings.billingMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  return {
    async getOffer(): Promise<OfferOutcome> {
      if (settings.billingMode === 'noOffer') await new Promise(() => undefined);
      return settings.billingMode === 'unavailable' ? { status: 'unavailable' } : { status: 'available', offer: OFFER };
    },

    async purchase(): Promise<PurchaseOutcome> {
      const { billingMode } = settings;
      await waitForStore();
      switch (billingMode) {
        case 'refused':
        case 'cancelled':
        case 'pending':
        case 'unavailable':
          return { status: billingMode };
        default:
          return { status: 'purchased', receipt: await issueReceipt(addYears(new Date(), 1)) };
      }
    },

    async restore(): Promise<ReceiptOutcome> {
      await waitForStore();
      if (settings.billingMode === 'unavailable') return { status: 'unavailable' };

      const purchase = await loadPurchase();
      if (purchase === null) return { status: 'none' };
      await saveReceipt(purchase.receipt);
      return { status: 'found', receipt: purchase.receipt };
    },

    async entitlement(): Promise<ReceiptOutcome> {
      if (settings.billingMode === 'unavailable') return { status: 'unavailable' };

      const purchase = await loadPurchase();
      if (purchase === null || purchase.sessionToken !== (await tokenStore.getToken())) return { status: 'none' };
      return { status: 'found', receipt: purchase.receipt };
    },

    async approvePurchase(): Promise<void> {
      await issueReceipt(addYears(new Date(), 1));
    },

    async expireSeason(): Promise<void> {
      await issueReceipt(subMinutes(new Date(), 1));
    },
  };
}

async function loadPurchase(): Promise<Purchase | null> {
  const storedValue = await AsyncStorage.getItem(PURCHASE_STORAGE_KEY);
  return storedValue === null ? null : purchaseSchema.parse(JSON.parse(storedValue));
}
