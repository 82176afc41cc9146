import type { data as source } from "../en/data";
import type { Translation } from "../Translation";

export const data: Translation<typeof source> = {
  title: "Tus datos",
  summary: "Copiar, exportar o borrar",
  noticeTitle: "Este teléfono guarda la única copia",
  noticeMessage: "Las copias y las exportaciones no van cifradas: guárdalas en un lugar privado.",
  keepOpen: "Mantén Cellier abierto hasta que termine.",
  counts: {
    stock_one: "{{count}} producto en el inventario",
    stock_other: "{{count}} productos en el inventario",
    lists_one: "{{count}} lista",
    lists_other: "{{count}} listas",
    prices_one: "{{count}} precio",
    prices_other: "{{count}} precios",
  },
  backup: {
    group: "Cambiar de teléfono",
    action: "Crear una copia",
    description: "Un archivo con todo lo que has anotado",
    oversized: "No se ha creado la copia: superaría el límite de 100 MB.",
  },
  restore: {
    action: "Restaurar una copia",
    description: "Sustituye lo que hay en este teléfono",
    checking: "Comprobando la copia",
    restoring: "Restaurando",
    title: "¿Restaurar esta copia?",
    source: "Copia del {{date}}",
    replaces: "Sustituye tus datos y ajustes",
    lockedData: "Los datos bloqueados se eliminan para siempre.",
    droppedTitle: "Dejarías de recibir avisos de: {{names}}",
    droppedMessage:
      "El perfil de la copia es distinto. Revisa Alérgenos y dieta después de restaurar.",
    confirm: "Restaurar",
    confirmReplace: "Sustituir y restaurar",
    done: "Copia restaurada",
    failedTitle: "No se ha restaurado nada",
    chooseAgain: "Elegir un archivo",
    faults: {
      oversized: {
        title: "El archivo es demasiado grande",
        message: "Una copia de Cellier ocupa 100 MB como máximo.",
      },
      foreign: {
        title: "No es una copia de Cellier",
        message:
          "Busca un archivo cuyo nombre empiece por cellier-backup. Una exportación CSV no se puede restaurar.",
      },
      newer: {
        title: "La copia es de un Cellier más reciente",
        message: "Actualiza la aplicación e inténtalo de nuevo.",
      },
      truncated: {
        title: "La copia está incompleta",
        message: "Le falta el final. Vuelve a enviar o descargar el archivo.",
      },
      damaged: {
        title: "La copia está dañada",
        message: "Una parte ha cambiado desde que se creó. Usa otra copia.",
      },
      diskFull: {
        title: "La memoria del teléfono está llena",
        message: "Libera espacio e inténtalo de nuevo.",
      },
      storage: {
        title: "No se ha podido leer o guardar el archivo",
        message: "Descárgalo en este teléfono e inténtalo de nuevo.",
      },
    },
  },
  export: {
    group: "Exportar a una hoja de cálculo (CSV)",
    preparing: "Preparando el archivo",
    failed:
      "No se ha podido crear el archivo. Comprueba que el teléfono tiene espacio libre e inténtalo de nuevo.",
    files: {
      archive: "Los cuatro archivos (ZIP)",
      stock: "Inventario",
      lists: "Listas",
      prices: "Precios",
      stores: "Tiendas",
    },
  },
  erase: {
    group: "Empezar de cero",
    action: "Borrar todos los datos",
    title: "¿Borrar todos los datos?",
    message:
      "Tu perfil, tu inventario, tus listas, precios y avisos se eliminarán de este teléfono. No se puede deshacer.",
    word: "BORRAR",
    prompt: "Escribe {{word}} para confirmar",
    confirm: "Borrarlo todo",
  },
  csv: {
    columns: {
      name: "Nombre",
      brand: "Marca",
      barcode: "Código de barras",
      quantity: "Cantidad",
      unit: "Unidad",
      location: "Ubicación",
      category: "Categoría",
      expiryDate: "Fecha límite",
      dateType: "Tipo de fecha",
      estimated: "Estimada",
      opened: "Abierto",
      useWithinDate: "Límite tras abrir o descongelar",
      lot: "Lote",
      addedDate: "Añadido el",
      list: "Lista",
      estimatedPrice: "Precio estimado por unidad o kg o litro",
      currency: "Moneda",
      ticked: "Marcado",
      store: "Tienda",
      price: "Precio",
      date: "Fecha",
      favourite: "Favorita",
    },
    dateTypes: {
      use_by: "Caducidad",
      best_before: "Consumo preferente",
    },
    flags: {
      yes: "Sí",
      no: "No",
    },
  },
};
