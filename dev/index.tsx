import { registerRootComponent } from "expo";
import { App } from "../src/App";
import { createPreviewServices } from "./services";

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
