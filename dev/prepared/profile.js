// Sets up a phone or a browser profile before the app first opens in it.

const LIFETIME = { lifetime: true, expiresAt: null };

/** AsyncStorage's keys and values for an owner with these choices. */
export function storedValues({ language = 'en', theme = 'light', pro = false }) {
  const kept = {
    preferences: { language, theme, accent: 'navy' },
    ...(pro && {
      'dev/purchase': LIFETIME,
      entitlement: { ...LIFETIME, active: true, verifiedAt: Date.now() },
    }),
  };
  return Object.entries(kept).map(([key, value]) => [`qalamdan/${key}`, JSON.stringify(value)]);
}

/** `databaseUrl` is the address of a SQLite file for the 'prepared' build to start from. */
export function prepareProfile(page, { databaseUrl, ...choices }) {
  return page.addInitScript(
    (given) => {
      if (window !== window.top) return;
      globalThis.preparedDatabase = given.databaseUrl;
      if (localStorage.length === 0)
        given.kept.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { databaseUrl, kept: storedValues(choices) },
  );
}
