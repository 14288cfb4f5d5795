function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`${name} is not set. Copy .env.example to .env and rebuild.`);
  return value.trim();
}

/** Expo inlines a variable only where its full name is written out, hence the repetition. */
export function readBuildSettings() {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    privacyPolicyUrl: requireSetting(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    region: requireSetting('EXPO_PUBLIC_FIREBASE_REGION', process.env.EXPO_PUBLIC_FIREBASE_REGION),
  };
}
