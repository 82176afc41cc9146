import type { settings as source } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof source> = {
  title: "Ajustes",
  firstRun: {
    welcomeTitle: "Te damos la bienvenida a Cellier",
    welcomeMessage: "Escanea tu compra, mira si te conviene y aprovéchala antes de que caduque.",
    privacy: "Sin cuenta. Tus datos se quedan en este teléfono.",
    start: "Empezar",
    step: "Paso {{stepNumber}} de {{stepCount}}",
    dietTitle: "¿Hay algo que evites?",
    skip: "Ahora no",
  },
  groups: {
    reminders: "Avisos",
    display: "Pantalla",
    privacy: "Privacidad",
  },
  dietary: "Alérgenos y dieta",
  dietaryEmpty: "Sin configurar",
  dietaryExplanation:
    "Cellier te avisa en cuanto escaneas algo que evitas y lo deja fuera de las recetas.",
  notifications: "Notificaciones",
  notificationsDescription: "Las fechas hacia las 9:00 y las alertas en cuanto llegan",
  warnDays: "Avisarme",
  warnDaysValue_one: "{{count}} día antes de la fecha",
  warnDaysValue_other: "{{count}} días antes de la fecha",
  permission: {
    requestable: {
      title: "Permitir las notificaciones",
      message: "Hasta entonces, los avisos solo aparecen en Inicio.",
    },
    blocked: {
      title: "Tu teléfono bloquea las notificaciones",
      message: "Abre sus ajustes para permitirlas. Los avisos siguen apareciendo en Inicio.",
    },
  },
  language: "Idioma",
  theme: "Aspecto",
  themes: {
    system: "Igual que el teléfono",
    light: "Claro",
    dark: "Oscuro",
  },
  currency: "Moneda",
  currencies: {
    EUR: "Euro",
    GBP: "Libra esterlina",
    USD: "Dólar estadounidense",
    CHF: "Franco suizo",
    CAD: "Dólar canadiense",
    AUD: "Dólar australiano",
    NZD: "Dólar neozelandés",
    MXN: "Peso mexicano",
    ARS: "Peso argentino",
    PEN: "Sol peruano",
    MAD: "Dírham marroquí",
    CLP: "Peso chileno",
    COP: "Peso colombiano",
    XPF: "Franco CFP",
  },
  about: {
    title: "Acerca de Cellier",
    labelTitle: "La etiqueta tiene la última palabra",
    labelMessage:
      "Los datos los introducen voluntarios y las fórmulas cambian. Revisa siempre el envase, sobre todo si hay una alergia. Cellier no sustituye el consejo médico.",
    storage: "Qué se guarda",
    hosts: "Con quién se conecta y para qué",
    credits: "Créditos y licencias",
    topics: {
      stored: {
        title: "Cifrado, en este teléfono",
        text: "Tu perfil, tu inventario, tus listas, tiendas y precios, lo que has escaneado y las alertas.",
      },
      untracked: {
        title: "Sin cuenta ni analíticas",
        text: "Cellier no tiene servidor. Tus datos solo salen si compartes una copia o una exportación.",
      },
      products: {
        title: "Open Food Facts",
        text: "Recibe cada código que buscas, tu idioma y tu dirección IP, y devuelve el producto y su foto. Servidores: openfoodfacts.org, openbeautyfacts.org, openpetfoodfacts.org y openproductsfacts.org.",
      },
      recalls: {
        title: "RappelConso",
        text: "Recibe tu dirección IP y devuelve las alertas francesas y sus fotos. Tu inventario se comprueba en el teléfono y nunca se envía. Servidores: data.economie.gouv.fr y rappel.conso.gouv.fr.",
      },
    },
    licences: {
      products:
        "Datos de sus colaboradores. Base de datos ODbL 1.0, contenido DbCL 1.0, fotos CC BY-SA 3.0.",
      recalls:
        "Alertas de DGCCRF, DGAL, DGEC y DGPR, Licence Ouverte 2.0. Cellier no es un servicio oficial.",
      illustrations: "Ilustraciones © Microsoft, licencia MIT.",
      icons: "Iconos de Pictogrammers, licencia Apache 2.0.",
      typeface: "Tipografía de los autores del proyecto Figtree, SIL Open Font License 1.1.",
    },
  },
};
