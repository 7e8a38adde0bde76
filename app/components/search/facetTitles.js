/** The facets of the Refine sheet, in display order. */
export const FACET_TITLES = {
  diet: 'Diet',
  taste: 'Taste',
  course: 'Course',
  mealTime: 'Meal time',
  maxTime: 'Maximum time',
  method: 'Method',
  appliance: 'Appliance',
  cuisine: 'Cuisine',
}
