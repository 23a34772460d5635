import { GoogleSignin, type User } from "@react-native-google-signin/google-signin";
import { digestStringAsync } from "expo-crypto";
import { createGoogleTokens } from "@/sync/cloud/google-tokens.android";

jest.mock("@react-native-google-signin/google-signin", () => ({
  isErrorWithCode: (error: object) => "code" in error,
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
    getCurrentUser: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
  },
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: jest.fn(),
}));

const SCOPE = "https://www.googleapis.com/auth/drive.appdata";
const google = jest.mocked(GoogleSignin);

const userWith = (scopes: string[]): User => ({
  user: {
    id: "1234",
    email: "student@example.com",
    name: null,
    photo: null,
    familyName: null,
    givenName: null,
  },
  scopes,
  idToken: null,
  serverAuthCode: null,
});
const tokenError = (message: string) => Object.assign(new Error(message), { code: "getTokens" });

beforeEach(() => {
  jest.resetAllMocks();
  let serial = 0;
  google.getTokens.mockImplementation(async () => ({ idToken: "", accessToken: `token-${serial}` }));
  google.clearCachedAccessToken.mockImplementation(async (token) => {
    if (token === `token-${serial}`) serial += 1;
    return null;
  });
});

it("connects with the app-data scope alone", async () => {
  google.signIn.mockResolvedValue({ type: "success", data: userWith(["email", SCOPE]) });
  expect(await createGoogleTokens().connect()).toBe(true);
  expect(google.configure.mock.calls).toEqual([[{ scopes: [SCOPE] }]]);
  expect(google.signOut).not.toHaveBeenCalled();
});

it("resolves false on a cancel", async () => {
  google.signIn.mockResolvedValue({ type: "cancelled", data: null });
  expect(await createGoogleTokens().connect()).toBe(false);
});

it("signs out again when Drive was not granted", async () => {
  google.signIn.mockResolvedValue({ type: "success", data: userWith(["email"]) });
  expect(await createGoogleTokens().connect()).toBe(false);
  expect(google.signOut).toHaveBeenCalledTimes(1);
});

it("names the account by a hash of the user id, without a call that could prompt", async () => {
  google.getCurrentUser.mockReturnValue(userWith([SCOPE]));
  jest.mocked(digestStringAsync).mockResolvedValue("digest");
  expect(await createGoogleTokens().account()).toBe("digest");
  expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "1234");
  expect(google.getTokens).not.toHaveBeenCalled();
  expect(google.signIn).not.toHaveBeenCalled();
});

it.each([
  ["nobody is signed in", null],
  ["Drive was not granted", userWith(["email"])],
])("has no account when %s", async (_, user) => {
  google.getCurrentUser.mockReturnValue(user);
  expect(await createGoogleTokens().account()).toBeNull();
});

it("shares one request for a token", async () => {
  const tokens = createGoogleTokens();
  expect(await Promise.all([tokens.current(), tokens.current()])).toEqual(["token-0", "token-0"]);
  expect(google.getTokens).toHaveBeenCalledTimes(1);
});

it("shares one renewal, which never hands back the refused token", async () => {
  const tokens = createGoogleTokens();
  const calls = [tokens.current(), tokens.renew("token-0"), tokens.renew("token-0"), tokens.current()];
  expect(await Promise.all(calls)).toEqual(["token-0", "token-1", "token-1", "token-1"]);
  expect(google.clearCachedAccessToken).toHaveBeenCalledTimes(1);
  expect(await tokens.renew("token-1")).toBe("token-2");
});

it("stays signed in through a network failure", async () => {
  const tokens = createGoogleTokens();
  google.getTokens.mockRejectedValueOnce(tokenError("NetworkError"));
  await expect(tokens.current()).rejects.toThrow("NetworkError");
  expect(await tokens.current()).toBe("token-0");
  expect(google.signOut).not.toHaveBeenCalled();
});

it("signs out when the student dismisses a new consent screen", async () => {
  google.getTokens.mockRejectedValue(
    tokenError("Failed authentication recovery attempt, probably user-rejected."),
  );
  await expect(createGoogleTokens().current()).rejects.toThrow("user-rejected");
  expect(google.signOut).toHaveBeenCalledTimes(1);
});
