import type { startup as source } from "../en/startup";
import type { Translation } from "../Translation";

export const startup: Translation<typeof source> = {
  unavailable: {
    title: "Cellier no puede abrir tus datos",
    message:
      "No se ha perdido nada. Desbloquea el teléfono, comprueba que tiene espacio libre e inténtalo de nuevo.",
  },
  eraseFailed: {
    title: "El borrado no ha terminado",
    message: "Puede que queden datos en este teléfono. Inténtalo de nuevo para borrar el resto.",
  },
  recovery: {
    title: "Tus datos están bloqueados",
    message:
      "La clave que protege tus datos no está en este teléfono, algo que puede pasar al cambiar de móvil. Restaura una copia o empieza de cero.",
    reset: "Empezar de cero",
    confirmTitle: "¿Eliminar los datos bloqueados?",
    confirmMessage:
      "Tu inventario, tus listas y tus precios anteriores se eliminarán de este teléfono para siempre.",
    confirm: "Eliminar y empezar de cero",
  },
  crash: {
    title: "Algo ha salido mal",
    message: "Esta pantalla ha dejado de funcionar. Tus datos están intactos.",
    action: "Volver al inicio",
  },
};
