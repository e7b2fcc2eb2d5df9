import { Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "../../src/components/shell/TabBar";

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabsLayout = () => (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.entries(TABS).map(([name, { title }]) => (
            <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
    </Tabs>
);

export default TabsLayout;
