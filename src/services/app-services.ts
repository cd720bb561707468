import type { ComponentType } from 'react';
import type { Billing } from './billing/billing';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { ExportFile } from './export-file/export-file';
import type { IdentityProvider } from './identity/identity-provider';
import type { Push } from './push/push';
import type { TokenStore } from './token-store/token-store';

export interface AdSlotProps {
  onRemoveAds: () => void;
}

/** Everything that differs between a store build and development. Each entry point supplies it. */
export interface AppServices {
  apiBaseUrl: string;
  tokenStore: TokenStore;
  identityProvider: IdentityProvider;
  billing: Billing;
  push: Push;
  exportFile: ExportFile;
  crashReporter: CrashReporter;
  AdSlot: ComponentType<AdSlotProps>;
}
