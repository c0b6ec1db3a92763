// Entry points import this first, because zod reads `jitless` when a schema is created.
import "../shared/theme/global.css";
import { z } from "zod";

// Compiled parsers need `eval`, which the web build's content security policy forbids.
z.config({ jitless: true });
