// Browsers have Intl.PluralRules, so the web app leaves the phone's polyfill out.
export {};
