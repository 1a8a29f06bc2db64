import { isAvailableAsync, signInAsync } from "expo-apple-authentication";
import { exchangeCodeAsync, TokenResponse } from "expo-auth-session";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import { Platform } from "react-native";
import { createPlatformSignInService } from "./create-platform-sign-in-service";

jest.mock("expo-application", () => ({ applicationId: "app.qabas.mobile" }));
jest.mock("expo-apple-authentication");
jest.mock("expo-web-browser");
jest.mock("expo-auth-session", () => ({ ...jest.requireActual("expo-auth-session"), exchangeCodeAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(1),
  digestStringAsync: () => Promise.resolve("digest"),
}));

const service = createPlatformSignInService();

function setGoogleClientIds(ios: string, android: string) {
  Object.assign(process.env, { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: ios, EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: android });
}

beforeEach(() => {
  jest.clearAllMocks();
  setGoogleClientIds("ios-client", "android-client");
});

describe("the list of providers", () => {
  test("has both when the device has Apple's and the build a Google client id", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);
    expect(await service.listProviders()).toEqual(["apple", "google"]);
  });

  test("is otherwise empty", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    setGoogleClientIds("", "");
    expect(await service.listProviders()).toEqual([]);
  });
});

describe("Apple", () => {
  test("is given the nonce, and returns the token and the name", async () => {
    const credential = { identityToken: "id-token", fullName: { givenName: "المحل", familyName: null } };
    jest.mocked(signInAsync).mockResolvedValue(credential as Awaited<ReturnType<typeof signInAsync>>);

    expect(await service.requestCredential("apple", "nonce")).toEqual({ idToken: "id-token", displayName: "المحل" });
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: "nonce" }));
  });

  test("returns null when the user cancels", async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
    expect(await service.requestCredential("apple", "nonce")).toBeNull();
  });
});

describe("Google", () => {
  function redirectWith(parameters: Record<string, string>) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
      const query = new URLSearchParams({ state: new URL(url).searchParams.get("state")!, ...parameters });
      return { type: "success", url: `${redirectUri}?${query}` };
    });
  }

  beforeEach(() => {
    jest.mocked(exchangeCodeAsync).mockResolvedValue(new TokenResponse({ accessToken: "", idToken: "id-token" }));
  });

  test("is asked with the nonce, PKCE and this platform's client id", async () => {
    redirectWith({ code: "code" });
    await service.requestCredential("google", "nonce");

    const [url] = jest.mocked(openAuthSessionAsync).mock.calls[0]!;
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      client_id: `${Platform.OS}-client`,
      redirect_uri: "app.qabas.mobile:/oauthredirect",
      code_challenge_method: "S256",
      nonce: "nonce",
    });
  });

  test("returns the token that the authorization code is exchanged for", async () => {
    redirectWith({ code: "code" });

    expect(await service.requestCredential("google", "nonce")).toEqual({ idToken: "id-token" });
    expect(jest.mocked(exchangeCodeAsync).mock.calls[0]![0]).toMatchObject({
      code: "code",
      extraParams: { code_verifier: expect.stringMatching(/^\w{43,128}$/) },
    });
  });

  test("returns null when the user declines", async () => {
    redirectWith({ error: "access_denied" });
    expect(await service.requestCredential("google", "nonce")).toBeNull();
  });

  test("returns null when the user closes the browser", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
    expect(await service.requestCredential("google", "nonce")).toBeNull();
  });

  test("rejects a redirect that belongs to another request", async () => {
    redirectWith({ code: "code", state: "other-state" });
    await expect(service.requestCredential("google", "nonce")).rejects.toMatchObject({ code: "state_mismatch" });
  });
});
