import { ServicesProvider, type Services } from "core/services";

export const App = ({ services }: { services: Services }) => <ServicesProvider value={services} />;
