// Hermes, the phones' engine, has only these parts of Intl. The app is loaded after the rest is gone.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"].includes(name)) {
    delete Intl[name];
  }
}
// On iOS it lacks this too.
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en" }]) }));

async function formatsIn(language) {
  const { renderHook } = await import("@testing-library/react-native/pure");
  const { useFormat } = await import("@/hooks/use-format");
  const { chooseLanguage } = await import("@/store/preferences");
  await chooseLanguage(language);
  const { result, unmount } = renderHook(useFormat);
  unmount();
  return result.current;
}

test("Romanian counts take their three plural forms", async () => {
  const { i18n, loadLanguage } = await import("./load-language");
  await loadLanguage("ro");
  expect([1, 2, 20, 101].map((count) => i18n.t("terms.offers", { count }))).toEqual([
    "1 ofertă",
    "2 oferte",
    "20 de oferte",
    "101 oferte",
  ]);
});

test.each([
  ["ro", "acum 3 zile"],
  ["en", "3 days ago"],
  ["pt", "há 3 dias"],
  ["de", "vor 3 Tagen"],
  ["pl", "3 dni temu"],
  ["tr", "3 gün önce"],
])("an age reads in %s", async (language, words) => {
  const format = await formatsIn(language);
  expect(format.age(new Date(Date.now() - 80 * 3_600_000).toISOString())).toBe(words);
});

test("a server clock that runs ahead never gives an age in the future", async () => {
  const format = await formatsIn("en");
  expect(format.age(new Date(Date.now() + 300_000).toISOString())).toBe("just now");
});

test("countries have their local names", async () => {
  const format = await formatsIn("ro");
  expect(format.place({ label: "München", county: null, country: "DE" })).toBe("München, Germania");
});

test.each([
  [["ja-JP", "hu-RO", "ro-RO"], "hu"],
  [["ja-JP"], "en"],
])("a device that prefers %j starts in %s", async (preferred, language) => {
  const { getLocales } = await import("expo-localization");
  const { deviceLanguage } = await import("./device-language");
  getLocales.mockReturnValue(preferred.map((languageTag) => ({ languageTag })));
  expect(deviceLanguage()).toBe(language);
});
