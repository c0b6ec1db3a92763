const en = {
  description: "Map of the job with its {{radius}} geofence",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out"
};

const es: typeof en = {
  description: "Mapa del sitio con su geocerca de {{radius}}",
  zoomIn: "Acercar",
  zoomOut: "Alejar"
};

declare module "../i18n/translation" {
  interface Catalogues {
    map: typeof en;
  }
}

export const mapTranslations = { en, es };
