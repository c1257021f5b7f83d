import type { DeviceContact } from "core/services/contacts";

/** The numbers of app users are those of the accounts that the dev server seeds. */
const NUMBERS_BY_NAME: Record<string, string[]> = {
  "Ana Rivera": ["(202) 555-0101"],
  "Ben Carter": ["(202) 555-0186"],
  "Daniel Kim": ["(202) 555-0143", "(202) 555-0190"],
  "Dr. Walsh": ["(202) 555-0177"],
  "Elena Novak": ["(202) 555-0119"],
  "Éric Lambert": ["+33 6 39 98 01 24"],
  "James Okafor": ["(202) 555-0162"],
  "Julia Park": ["(202) 555-0108"],
  Mom: ["(202) 555-0111"],
  "Noor Haddad": ["(202) 555-0129"],
  "Priya Shah": ["(202) 555-0155"],
  "Sofia Marino": ["(202) 555-0134"],
  "Tomás Herrera": ["+52 1 55 5555 0123"],
  Voicemail: ["*123#"]
};

export const SAMPLE_CONTACTS: DeviceContact[] = Object.entries(NUMBERS_BY_NAME).map(
  ([name, numbers], index) => ({
    id: `sample-${index}`,
    name,
    phones: numbers.map((text, phoneIndex) => ({
      label: phoneIndex === 0 ? "mobile" : "work",
      text
    }))
  })
);
