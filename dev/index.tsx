import { registerRootComponent } from "expo";
import { createAppStore } from "store/create-store";
import { App } from "../src/App";
import { MailBanner } from "./MailBanner";
import { PushBanner } from "./PushBanner";
import { createPreviewServices } from "./services";

const services = createPreviewServices();
const store = createAppStore(services);
void store.start();

registerRootComponent(() => (
  <>
    <App services={services} store={store} />
    <MailBanner store={store} />
    <PushBanner />
  </>
));
