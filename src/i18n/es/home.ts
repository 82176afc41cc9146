import type { home as source } from "../en/home";
import type { Translation } from "../Translation";

export const home: Translation<typeof source> = {
  settings: "Ajustes",
  headline: {
    welcome: "Hola",
    soon: "{{count}} para usar pronto",
    toCheck: "{{count}} por revisar",
    inDate: "Todo en fecha",
    empty: "Inventario vacío",
  },
  welcome: {
    title: "Escanea tu primer producto",
    message: "Mira qué contiene y recibe un aviso antes de que caduque.",
  },
  conflicts: {
    title_one: "Un producto no te conviene",
    title_other: "{{count}} productos no te convienen",
    others_one: "{{count}} más",
    others_other: "{{count}} más",
    explanation_one:
      "¿Es para otra persona? Ocúltalo de Inicio. El aviso seguirá en el resto de la app.",
    explanation_other:
      "¿Son para otra persona? Ocúltalos de Inicio. El aviso seguirá en el resto de la app.",
    dismiss: "Ocultar de Inicio",
  },
  unidentified: {
    title_one: "{{count}} producto sin identificar",
    title_other: "{{count}} productos sin identificar",
    message_one: "No habrá avisos hasta que se encuentre en línea o le pongas nombre.",
    message_other: "No habrá avisos hasta que se encuentren en línea o les pongas nombre.",
  },
  useFirst: {
    title: "Usa primero",
    emptyTitle: "Todo resuelto",
    emptyMessage: "Aquí no queda nada por usar.",
    findRecipe: "Buscar una receta",
  },
  overdue: {
    title_one: "{{count}} producto pasado de fecha",
    title_other: "{{count}} productos pasados de fecha",
    message: "¿Usado, tirado o sigue ahí?",
  },
  nothingDue: {
    title: "Nada que usar pronto",
    next: "Lo siguiente: {{name}}, el {{date}}",
    noDates: "Ponle fecha a un producto y te avisaremos a tiempo.",
    emptyStock: "Escanea tu próxima compra mientras la guardas.",
  },
};
