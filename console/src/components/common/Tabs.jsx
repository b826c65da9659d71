import { Tab, TabGroup, TabList, TabPanel, TabPanels } from '@headlessui/react';
import { useSearchParams } from 'react-router-dom';

/** `tabs` is a list of `{ id, label, content }`. The URL parameter `tab` holds the selected id. */
export default function Tabs({ tabs }) {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedIndex = Math.max(
    0,
    tabs.findIndex((tab) => tab.id === searchParams.get('tab')),
  );
  return (
    <TabGroup
      selectedIndex={selectedIndex}
      onChange={(index) => setSearchParams({ tab: tabs[index].id })}
    >
      <TabList className="mb-4 flex flex-wrap gap-x-6 border-b border-border">
        {tabs.map((tab) => (
          <Tab
            key={tab.id}
            className="-mb-px border-b-2 border-transparent py-2.5 font-semibold text-secondary hover:text-foreground data-selected:border-primary data-selected:text-primary"
          >
            {tab.label}
          </Tab>
        ))}
      </TabList>
      <TabPanels>
        {tabs.map((tab) => (
          <TabPanel key={tab.id} className="flex flex-col gap-4">
            {tab.content}
          </TabPanel>
        ))}
      </TabPanels>
    </TabGroup>
  );
}
