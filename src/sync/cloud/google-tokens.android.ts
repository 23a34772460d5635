import { GoogleSignin, isErrorWithCode } from "@react-native-google-signin/google-signin";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { DriveTokens } from "./drive-request";

const SCOPE = "https://www.googleapis.com/auth/drive.appdata";

/** The library gives a dismissed consent screen no code of its own. */
const declinedConsent = (error: unknown) => isErrorWithCode(error) && error.message.includes("user-rejected");

async function askForToken(): Promise<string> {
  try {
    return (await GoogleSignin.getTokens()).accessToken;
  } catch (error) {
    // Closing that screen foregrounds the app, and the sync that follows would open it again.
    if (declinedConsent(error)) await GoogleSignin.signOut();
    throw error;
  }
}

/** Getting a token opens a consent screen if access was withdrawn, so sync must wait out a timed section. */
export function createGoogleTokens(): Required<DriveTokens> {
  GoogleSignin.configure({ scopes: [SCOPE] });

  // A second `getTokens` or `clearCachedAccessToken` rejects the one in flight, so callers share it.
  let asking: Promise<string> | null = null;
  let renewing: Promise<string> | null = null;
  const ask = () => (asking ??= askForToken().finally(() => (asking = null)));

  async function replace(refused: string) {
    await asking;
    await GoogleSignin.clearCachedAccessToken(refused);
    return ask();
  }

  return {
    current: () => renewing ?? ask(),
    renew: (refused) => (renewing ??= replace(refused).finally(() => (renewing = null))),

    async connect() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return false;
      if (response.data.scopes.includes(SCOPE)) return true;
      // Drive was left unticked. Signing out makes the next try start from the account chooser.
      await GoogleSignin.signOut();
      return false;
    },

    async disconnect() {
      await GoogleSignin.signOut();
    },

    async account() {
      const signedIn = GoogleSignin.getCurrentUser();
      if (!signedIn?.scopes.includes(SCOPE)) return null;
      return digestStringAsync(CryptoDigestAlgorithm.SHA256, signedIn.user.id);
    },
  };
}
