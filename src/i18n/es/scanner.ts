import type { scanner as source } from "../en/scanner";
import type { Translation } from "../Translation";

export const scanner: Translation<typeof source> = {
  modeLabel: "Modo de escaneo",
  modes: {
    look_up: "Consultar",
    put_away: "Guardar",
  },
  hint: "Apunta a un código de barras",
  torchOn: "Encender la linterna",
  torchOff: "Apagar la linterna",
  entry: {
    open: "Escribir el código",
    label: "Código de barras",
    placeholder: "Los números bajo las barras",
    searchAnyway: "Buscar de todos modos",
    errors: {
      empty: "Escribe los números impresos bajo las barras.",
      malformed: "Un código de barras tiene de 8 a 14 cifras.",
      wrong_check_digit: "Revisa los números: alguno parece incorrecto.",
    },
  },
  camera: {
    requestable: {
      title: "Escanea con la cámara",
      message:
        "Cellier solo usa la cámara para leer códigos de barras. No guarda ni envía ninguna imagen.",
      action: "Permitir la cámara",
    },
    blocked: {
      title: "La cámara no tiene permiso",
      message:
        "Permite la cámara en los ajustes del teléfono para escanear, o escribe el código aquí abajo.",
      action: "Abrir ajustes",
    },
    failed: {
      title: "La cámara no se ha iniciado",
      message:
        "Puede que otra aplicación la esté usando. Reinténtalo o escribe el código aquí abajo.",
      action: "Reintentar",
    },
  },
  batch: {
    title_one: "{{count}} escaneado",
    title_other: "{{count}} escaneados",
    editHint: "Toca uno para cambiarlo",
    warningCount: "{{count}} por revisar",
    emptyTitle: "Escanea tu compra",
    emptyMessage: "Muestra un producto tras otro. El lugar y la fecha se rellenan solos.",
    addAll: "Añadirlo todo",
    added_one: "{{count}} producto añadido",
    added_other: "{{count}} productos añadidos",
    clear: "Quitarlo todo",
    removed_one: "{{count}} producto quitado",
    removed_other: "{{count}} productos quitados",
    openProduct: "Ficha de {{name}}",
    updatesItem: "Completa «{{name}}», que ya tienes",
    addSeparately: "Añadir aparte",
    warningAnnouncement: "Hay que revisar {{name}}",
    status: {
      loading: "Buscando…",
      busy: "Esperando turno para buscarlo",
      offline: "Se buscará al volver la conexión",
      failed: "Se reintentará en breve",
      unknown: "Producto desconocido: toca para nombrarlo",
    },
  },
};
