export interface Pages {
  privacyUrl: string;
  termsUrl: string;
  supportEmail: string;
}

interface BuildSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  pages: Pages;
}

function required(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`The setting ${name} is missing. See .env.example.`);
  return value.trim();
}

/** Expo fills in a variable only where its name is written out in full. */
export function readBuildSettings(): BuildSettings {
  return {
    firebase: {
      apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: required(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    pages: {
      privacyUrl: required('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
      termsUrl: required('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      supportEmail: required('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    },
  };
}
