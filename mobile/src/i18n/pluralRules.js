// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other`.
import 'intl-pluralrules';
