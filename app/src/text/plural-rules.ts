// Hermes has no Intl.PluralRules, without which i18next picks one plural form for every count.
import "intl-pluralrules";
