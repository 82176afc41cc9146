import type { upkeep as source } from "../en/upkeep";
import type { Translation } from "../Translation";

export const upkeep: Translation<typeof source> = {
  foodPicker: {
    label: "Tipo de alimento",
    description: "Determina cuánto dura y en qué recetas se usa",
    none: "Sin indicar",
    search: "Buscar",
    clear: "Ninguno de estos",
    prompt: "Escribe un alimento, como «yogur» o «puerros».",
    noMatch: "Ningún alimento se llama así. Prueba con una palabra más general.",
  },
  outcomes: {
    consumed_one: "Usado",
    consumed_other: "Usados",
    discarded_one: "Tirado",
    discarded_other: "Tirados",
    kept_one: "Sigue aquí",
    kept_other: "Siguen aquí",
  },
  review: {
    title: "Pasados de fecha",
    progress: "{{position}} de {{total}}",
    stillHere: "Sigue aquí",
    changeDate: "Cambiar la fecha",
    recallAdvice: "No lo uses sin leer antes el aviso.",
    advice: {
      use_by: {
        title: "Ha caducado",
        message: "No lo consumas, aunque parezca estar bien.",
      },
      best_before: {
        title: "Ha pasado su consumo preferente",
        message: "A menudo sigue bueno. Antes, míralo y huélelo.",
      },
      use_within: {
        title: "Lleva tiempo abierto o descongelado",
        message: "No suele durar tanto. Ante la duda, tíralo.",
      },
      estimated_use_by: {
        title: "Esta fecha es una estimación",
        message: "Este alimento se estropea rápido. Guíate por la fecha del envase.",
      },
      estimated_best_before: {
        title: "Esta fecha es una estimación",
        message: "Si sigue aquí, se aplaza al {{date}}.",
      },
    },
    finishedTitle: "Todo revisado",
    finishedMessage: "Todo vuelve a coincidir con lo que tienes en casa.",
    emptyTitle: "Nada pasado de fecha",
    emptyMessage: "Cuando haya algo, podrás revisarlo aquí de una vez.",
    openWaste: "Ver tu desperdicio",
  },
  waste: {
    title: "Desperdicio",
    usedShare: "aprovechado",
    nothingDiscarded: "tirados por ahora",
    period: "En los últimos {{count}} meses",
    byMonth: "Mes a mes",
    chartCaption: "Cada barra cuenta productos. Encima figura la parte aprovechada.",
    monthSummary: "{{month}}. Usados: {{consumed}}. Tirados: {{discarded}}.",
    mostDiscarded: "Lo que más tiras",
    outOf: "Tirados: {{discarded}} de {{total}}",
    tip: "Compra menos cantidad o congela una parte mientras estén frescos.",
    noWasteTitle: "No has tirado nada",
    noWasteMessage: "Lo has aprovechado todo. Sigue así.",
    emptyTitle: "Aún no hay nada que contar",
    emptyMessage: "Marca lo que usas o tiras y verás aquí cuánto aprovechas.",
    openStock: "Ver tus productos",
  },
};
