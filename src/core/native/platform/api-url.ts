export const parseApiUrl = (value: string | undefined, build: { isRelease: boolean }): string => {
  const pattern = build.isRelease ? /^https:\/\/[^/]/ : /^https?:\/\/[^/]/;
  if (!value || !pattern.test(value)) {
    const scheme = build.isRelease ? "https://" : "http:// or https://";
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${scheme}, but is "${value ?? ""}"`);
  }
  return value.replace(/\/+$/, "");
};
