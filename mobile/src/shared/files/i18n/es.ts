import type { en } from "./en";

export const es: typeof en = {
  photo: "Foto",
  takePhoto: "Tomar foto",
  choosePhotos: "Elegir fotos",
  photoCount: "{{used}} de {{limit}}. Toca una foto para verla o quitarla.",
  photoPosition: "Foto {{position}} de {{total}}",
  previousPhoto: "Foto anterior",
  nextPhoto: "Foto siguiente",
  removePhoto: "Quitar foto",
  removeQuestion: "¿Quitar esta foto?",
  photoLimitReached: "Llegaste al límite de fotos",
  photosOmitted_one: "No se agregó {{count}} foto.",
  photosOmitted_other: "No se agregaron {{count}} fotos.",
  uploading: "Enviando",
  share: "Compartir",
  download: "Descargar",
  cameraDenied: {
    title: "Crewpost no tiene acceso a la cámara",
    message: "Puedes elegir fotos de tu galería o permitir la cámara en los ajustes del teléfono."
  },
  pdf: {
    document: "Documento",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
    unreadable: "Este PDF no se puede mostrar aquí",
    unreadableHint: "Puede que necesite una contraseña. Usa el botón de abajo para abrirlo en otra app."
  },
  signature: {
    pad: "Espacio para firmar",
    hint: "Firma sobre esta línea.",
    signerName: "Nombre de quien firma",
    clear: "Borrar",
    sign: "Firmar",
    image: "Firma de {{name}}",
    signedAt: "Firmó el {{time}}",
    collectedBy: "Firma recogida por {{name}}"
  },
  errors: {
    blank_signature: "La firma está en blanco.",
    signed_content_changed: "Esto cambió después de mostrarse para firmar. Revísalo y firma de nuevo.",
    file_missing: "Falta una foto o un archivo.",
    invalid_image: "Esta imagen está dañada o tiene un formato que no se puede leer.",
    image_too_large: "Esta imagen es demasiado grande. Elige una más pequeña.",
    upload_quota_exceeded:
      "Tienes demasiadas fotos y archivos que nunca se agregaron a un registro. Envía primero tu trabajo pendiente y vuelve a intentarlo.",
    invalid_pdf: "Este archivo no es un PDF completo.",
    unsupported_file: "Solo se aceptan archivos JPEG, PNG y PDF."
  }
};
