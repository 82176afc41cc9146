import type { recipes as source } from "../en/recipes";
import type { Translation } from "../Translation";

export const recipes: Translation<typeof source> = {
  search: "Receta o ingrediente",
  closeSearch: "Cerrar la búsqueda",
  filtersLabel: "Filtros de recetas",
  filters: {
    all: "Todas",
    nothingMissing: "No falta nada",
    quick: "20 min o menos",
    vegetarian: "Vegetariana",
    vegan: "Vegana",
    main: "Principales",
    salad: "Ensaladas",
    soup: "Sopas",
    side: "Guarniciones",
    breakfast: "Desayunos",
    dessert: "Postres",
  },
  duration: {
    minutes: "{{minutes}} min",
    hours: "{{hours}} h",
    mixed: "{{hours}} h {{minutes}} min",
  },
  units: {
    tbsp: "{{amount}} cda.",
    tsp: "{{amount}} cdta.",
    clove_one: "{{count}} diente",
    clove_other: "{{count}} dientes",
    slice_one: "{{count}} loncha",
    slice_other: "{{count}} lonchas",
    breadSlice_one: "{{count}} rebanada",
    breadSlice_other: "{{count}} rebanadas",
    sprig_one: "{{count}} ramita",
    sprig_other: "{{count}} ramitas",
    pinch_one: "{{count}} pizca",
    pinch_other: "{{count}} pizcas",
  },
  card: {
    useFirst: "Usa primero: {{foods}}",
    checkFirst: "Revisa antes: {{foods}}",
    missing: "Falta: {{foods}}",
    uses: "Con {{foods}}",
    alsoUses: "También lleva {{foods}}",
  },
  top: {
    overline: "Para cocinar hoy",
    uses: "Aprovecha: {{foods}}",
  },
  hidden_one: "{{count}} receta oculta por tus alérgenos y tu dieta",
  hidden_other: "{{count}} recetas ocultas por tus alérgenos y tu dieta",
  machineTranslated: "Traducción automática del inglés",
  noStock: {
    title: "Aún no hay nada que cocinar",
    message:
      "Escanea tu compra para ver qué puedes preparar. Mientras, verás primero las recetas más sencillas.",
  },
  cached: {
    title: "Recetas guardadas",
    message: "No se han podido actualizar las recetas. Toca para reintentarlo.",
  },
  noResults: {
    title: "Ninguna receta coincide",
    message: "Prueba con otra palabra o con menos filtros.",
    action: "Ver todas las recetas",
  },
  error: {
    title: "No se han podido cargar las recetas",
    message: "No están disponibles ahora mismo y aún no hay ninguna guardada en este teléfono.",
  },
  unavailable: {
    title: "Esta receta no está disponible",
    message: "Ya no encaja con tus alérgenos y tu dieta, o se ha retirado.",
    action: "Ver otras recetas",
  },
  detail: {
    allergens: "Suele contener: {{allergens}}",
    ingredients: "Ingredientes",
    servings: "Raciones",
    batches: "Salen {{count}} tandas. Usa un molde, una fuente o una sartén para cada una.",
    largerAmount:
      "Usa un recipiente más grande o dora por tandas, y cuenta con algo más de tiempo.",
    steps: "Preparación",
    step: "Paso {{number}}. {{text}}",
    untranslated: "No se han podido traducir los pasos, así que se muestran en inglés.",
    addMissing: "Añadir lo que falta a la lista",
  },
  ingredient: {
    inStock: "Lo tienes",
    useFirst: "Usa primero",
    checkFirst: "Revísalo antes",
    missing: "Falta",
    checkLabel: "Mira la etiqueta",
    recalled: "No uses «{{name}}»: coincide con una retirada",
    past_use_by: "No uses «{{name}}»: ha caducado",
    profile: "Puede que «{{name}}» no encaje con tus alérgenos o tu dieta",
    toTaste: "Al gusto",
  },
  mapping: {
    subtitle: "Estos productos cuentan como este ingrediente. Toca uno para corregirlo.",
    hint: "Muestra los productos que coinciden",
  },
  cooked: {
    action: "Lo he cocinado",
    title: "¿Qué se ha acabado?",
    subtitle: "Lo que marques saldrá de tus existencias.",
    keepAll: "No se ha acabado nada",
    confirm_one: "Marcar {{count}} producto como usado",
    confirm_other: "Marcar {{count}} productos como usados",
    done_one: "{{count}} producto usado. ¡Que aproveche!",
    done_other: "{{count}} productos usados. ¡Que aproveche!",
  },
  guidance: {
    title: "Antes de empezar",
    poultry:
      "Descongela el ave en la nevera y no la laves. Lávate las manos, la tabla y el cuchillo después de tocarla cruda, y cocínala hasta 74 °C.",
    pork: "Descongela el cerdo en la nevera. Lávate las manos, la tabla y el cuchillo después de tocarlo crudo, y cocínalo hasta 71 °C.",
    mince:
      "Cocina la carne picada y las salchichas por completo, hasta 71 °C. Lávate las manos después de tocarlas crudas.",
    eggs: "Desecha los huevos rotos y no pruebes mezclas crudas. Cuájalos del todo para niños pequeños, embarazadas y personas mayores o enfermas.",
  },
};
