import { AccountSetting } from '../components/account/AccountSetting'
import { DataSetting } from '../components/account/DataSetting'
import { BlockedAuthorsSetting } from '../components/community/BlockedAuthorsSetting'
import { SpeechRateSetting } from '../components/cooking/SpeechRateSetting'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { CatalogSetting } from '../components/settings/CatalogSetting'
import { UnitsSetting } from '../components/settings/UnitsSetting'

export function SettingsScreen() {
  return (
    <Screen>
      <Header title='Settings' />
      <ScrollContent>
        <AccountSetting />
        <UnitsSetting />
        <SpeechRateSetting />
        <CatalogSetting />
        <BlockedAuthorsSetting />
        <DataSetting />
      </ScrollContent>
    </Screen>
  )
}
