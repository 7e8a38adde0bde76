import { formatCount } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import { useCatalogUpdate } from '../../hooks/useCatalogUpdate'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'

export function CatalogSetting() {
  const { catalogVersion, recipes } = useCatalog()
  const { checkForUpdate, isChecking } = useCatalogUpdate()

  return (
    <LabeledSection label='Cookbook'>
      <RowGroup>
        <Row
          icon='book-open-page-variant-outline'
          label={`Catalog version ${catalogVersion}`}
          description={`${formatCount(recipes.length, 'recipe')}, all on this phone`}
        />
        <Row
          icon='refresh'
          label='Check for update'
          value={isChecking ? 'Checking…' : ''}
          hasChevron={false}
          disabled={isChecking}
          onPress={() => checkForUpdate()}
        />
      </RowGroup>
    </LabeledSection>
  )
}
