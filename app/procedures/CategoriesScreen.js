import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { SidebarCard, SidebarLayout, SidebarRow } from '../../components/Sidebar.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { ProcedureList } from './ProcedureList.js';
import { TabCatalogScreen } from './TabCatalogScreen.js';

function CategoryBrowser({ tabId, summaries }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const categories = [...new Set(summaries.map((summary) => summary.category))];
  const [selectedCategory, setSelectedCategory] = useState(categories[0]);

  const renderCount = (category) => (
    <AppText variant="caption" color="textSecondary">
      {summaries.filter((summary) => summary.category === category).length}
    </AppText>
  );

  if (!isTablet && categories.length > 1) {
    return (
      <ScreenBody>
        <RowGroup>
          {categories.map((category) => (
            <ListRow
              key={category}
              title={category}
              trailing={
                <>
                  {renderCount(category)}
                  <Icon name="chevron-forward" />
                </>
              }
              onPress={() => navigation.navigate('Category', { tabId, category })}
            />
          ))}
        </RowGroup>
      </ScreenBody>
    );
  }

  const sidebar = (
    <SidebarCard>
      {categories.map((category) => (
        <SidebarRow
          key={category}
          title={category}
          trailing={renderCount(category)}
          isSelected={category === selectedCategory}
          onPress={() => setSelectedCategory(category)}
        />
      ))}
    </SidebarCard>
  );
  return (
    <SidebarLayout sidebar={isTablet && sidebar}>
      <ProcedureList tabId={tabId} category={selectedCategory} />
    </SidebarLayout>
  );
}

/** ABN, OPS and custom tabs: a category sidebar on a tablet and a drill-down on a phone. */
export function CategoriesScreen({ route }) {
  return <TabCatalogScreen tabId={route.params.tabId} contentComponent={CategoryBrowser} />;
}
