import { AdPlaceholder } from '@/components/news/AdPlaceholder';
import type { AppServices } from '@/services/app-services';
import { unavailableBilling } from '@/services/billing/unavailable-billing';
import { createCrashlyticsReporter } from '@/services/crash-reporter/crashlytics-reporter';
import { nativeExportFile } from '@/services/export-file/native-export-file';
import { createNativeIdentityProvider } from '@/services/identity/native-identity-provider';
import { createNativePush } from '@/services/push/native-push';
import { secureTokenStore } from '@/services/token-store/secure-token-store';

/** The build fails without the variables read here; see app.config.ts. */
export function createProductionServices(): AppServices {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    tokenStore: secureTokenStore,
    identityProvider: createNativeIdentityProvider(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    billing: unavailableBilling,
    push: createNativePush(),
    exportFile: nativeExportFile,
    crashReporter: createCrashlyticsReporter(),
    AdSlot: AdPlaceholder,
  };
}
