export const ads = {
  title: "Ads",
  label: "Ad",
  question: "Which ads may we show?",
  explanation:
    "Cellier is free, and shows one small ad at the end of Home and Recipes. Never while you shop, and never beside a warning.",
  footnote:
    "Today’s ads are Cellier’s own: they use none of your data and contact no one. You can change your answer in Settings at any time.",
  personalised: "Personalised",
  general: "Not personalised",
  answers: {
    personalised: {
      label: "Accept personalised ads",
      description: "Ads may be chosen for you.",
    },
    non_personalised: {
      label: "Accept general ads only",
      description: "The same ads for everyone.",
    },
    refused: {
      label: "Refuse",
      description: "You consent to nothing. General ads still show.",
    },
  },
} as const;
