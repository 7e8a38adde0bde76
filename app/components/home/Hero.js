import { pickRecipeOfTheDay } from '../../domain/browsing'
import { useTodayMeals } from '../../hooks/plan/useTodayMeals'
import { useToday } from '../../hooks/useToday'
import { HeroCard } from './HeroCard'
import { TodayMenu } from './TodayMenu'

export function Hero({ recipes }) {
  const meals = useTodayMeals()
  const recipeOfTheDay = pickRecipeOfTheDay(recipes, useToday())

  if (meals.length > 0) {
    return <TodayMenu meals={meals} />
  }
  return recipeOfTheDay && <HeroCard label='Recipe of the day' recipe={recipeOfTheDay} />
}
