import type { product as source } from "../en/product";
import type { Translation } from "../Translation";

export const product: Translation<typeof source> = {
  unnamed: "Producto sin nombre",
  barcode: "Código de barras {{barcode}}",
  actions: {
    addToStock: "Añadir al inventario",
    addToList: "A mi lista",
    recordPrice: "Anotar precio",
    scanNext: "Escanear otro producto",
    edit: "Editar producto",
    saveManual: "Guardar producto",
  },
  lookup: {
    loading: {
      title: "Buscando…",
      message: "Sus ingredientes y notas aparecerán aquí.",
    },
    busy: {
      title: "Servicio ocupado, reintentando",
      message:
        "Open Food Facts limita las consultas. Este producto se abrirá solo en cuanto responda.",
    },
    offline: {
      title: "No disponible sin conexión",
      message: "Se buscará cuando vuelva la conexión.",
    },
    failed: {
      title: "La búsqueda ha fallado",
      message: "Open Food Facts no ha respondido bien. Cellier lo reintentará en breve.",
    },
    unknown: {
      title: "Producto no encontrado",
      message:
        "Open Food Facts aún no conoce este código. Ponle nombre una vez y Cellier lo recordará.",
    },
  },
  manual: {
    title: "Añádelo tú",
    optionalBrand: "Marca (opcional)",
    source: "Lo has añadido tú. Open Food Facts no tiene su ficha.",
  },
  edit: {
    note: "Tus cambios se quedan en este teléfono. Los alérgenos y los ingredientes no cambian.",
  },
  namePrompt: {
    title: "Este producto aún no tiene nombre",
    message: "Ponle nombre para sugerirte lugar y fecha.",
  },
  inStore: {
    title: "Código propio de la tienda",
    message: "Otra tienda puede usarlo para otra cosa. Comprueba que es tu producto o corrígelo.",
  },
  grades: {
    title: "Qué significan las notas",
    notRated: "Sin nota",
    nutrition: {
      title: "Nutrición",
      explanation:
        "El Nutri-Score va de la A a la E. Compara azúcar, sal, grasas saturadas y calorías con fibra, proteínas, frutas y verduras.",
      values: {
        a: "Muy buena",
        b: "Buena",
        c: "Media",
        d: "Baja",
        e: "Muy baja",
      },
    },
    environment: {
      title: "Medio ambiente",
      explanation:
        "El Green-Score va de la A+ a la F. Estima el impacto del cultivo, la elaboración, el envase y el transporte.",
      values: {
        "a-plus": "Impacto mínimo",
        a: "Impacto muy bajo",
        b: "Impacto bajo",
        c: "Impacto moderado",
        d: "Impacto alto",
        e: "Impacto muy alto",
        f: "Impacto máximo",
      },
    },
    processing: {
      title: "Procesado",
      explanation:
        "El grupo NOVA va del 1, para alimentos apenas procesados, al 4, para los hechos con ingredientes industriales y aditivos.",
      values: {
        "1": "Poco procesado",
        "2": "Ingrediente culinario",
        "3": "Procesado",
        "4": "Ultra\u00ADprocesado",
      },
    },
  },
  nutrients: {
    title: "Niveles de nutrientes",
    names: {
      fat: "Grasas",
      "saturated-fat": "Grasas saturadas",
      sugars: "Azúcares",
      salt: "Sal",
    },
    levels: {
      low: "Bajo",
      moderate: "Moderado",
      high: "Alto",
    },
  },
  attribution: {
    text: "Datos de los colaboradores de {{source}} (ODbL), foto CC BY-SA. Pueden estar incompletos o desactualizados.",
    link: "Ver en {{source}}",
  },
};
