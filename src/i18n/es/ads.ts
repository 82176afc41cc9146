import type { ads as source } from "../en/ads";
import type { Translation } from "../Translation";

export const ads: Translation<typeof source> = {
  title: "Anuncios",
  label: "Anuncio",
  question: "¿Qué anuncios podemos mostrar?",
  explanation:
    "Cellier es gratis y muestra un pequeño anuncio al final de Inicio y Recetas. Nunca mientras compras ni junto a una advertencia.",
  footnote:
    "Los anuncios actuales son de Cellier: no usan tus datos ni se conectan con nadie. Puedes cambiar tu respuesta en Ajustes cuando quieras.",
  personalised: "Personalizados",
  general: "No personalizados",
  answers: {
    personalised: {
      label: "Aceptar anuncios personalizados",
      description: "Los anuncios pueden elegirse para ti.",
    },
    non_personalised: {
      label: "Aceptar solo anuncios generales",
      description: "Los mismos anuncios para todos.",
    },
    refused: {
      label: "Rechazar",
      description: "No das ningún consentimiento. Seguirás viendo anuncios generales.",
    },
  },
};
