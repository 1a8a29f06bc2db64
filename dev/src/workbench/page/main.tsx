import { createRoot } from "react-dom/client";
import { startPolling } from "./workbench-store.ts";
import { WorkbenchPage } from "./WorkbenchPage.tsx";

startPolling();
createRoot(document.body).render(<WorkbenchPage />);
