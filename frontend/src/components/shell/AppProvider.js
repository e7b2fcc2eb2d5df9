import { useEffect, useMemo } from "react";
import { AppContext } from "../../hooks/AppContext";
import { createStores } from "../../stores/createStores";

/** Provides the adapters, services and stores, and starts the services. */
export const AppProvider = ({ adapters, services, children }) => {
    const context = useMemo(() => ({ adapters, services, stores: createStores(services) }), [adapters, services]);

    useEffect(() => {
        services.start();
    }, [services]);

    return <AppContext value={context}>{children}</AppContext>;
};
