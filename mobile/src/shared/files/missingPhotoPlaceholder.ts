import { decodeBase64 } from "./decodeBase64";

/** A crossed-out picture frame on grey, 200 by 150 pixels. */
export const missingPhotoPlaceholder = {
  contentType: "image/png",
  content: decodeBase64(
    "iVBORw0KGgoAAAANSUhEUgAAAMgAAACWAQMAAAChElVaAAAABlBMVEXi6PBHVWnmXnJXAAAACXBIWXMAAAsTAAALEwEAmpwYAAABAklEQVRIx+3WsQ3CMBAFUFsgpcMjmBHYwCtR0jlUrBXEIskGLl1YDpdz+38LEfgKmidE/t1xYEyvXr3+tC5UblQKlUolUgkjEz8xcTOTITE5ZPo5a6v0PWmBLJAWCEkLhMQWJm1CUCIVnRAUnRAUDQRFA0HRQFA0EBQNhCVS2QJh2QJh2QLhZ3sklueVWQ+WwvqWKut1jmw+RQLhmVYJhPcgSiC8O0EC4X3zEgjvqJNAFu71IIGQ+OkggZCEUZ5hRLIak/2ERJp2dTMSafR5SEiyHgUkuqEFiX5NKxK9VRGJ3rdwh1u1vT6ZuCXt8Fbt5mzbj/0O0fecqBz7X4tevX673jNRyy1v34SJAAAAAElFTkSuQmCC"
  )
};
