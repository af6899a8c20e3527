import { useEffect, useState } from "react";
import { useApp } from "./useApp";

/** A stored photo as `{ uri }`, or `{ missing }`, once it has been read. */
export function usePhoto(name) {
  const { photos } = useApp();
  const [photo, setPhoto] = useState({});
  useEffect(() => {
    photos.read(name).then(
      (uri) => setPhoto({ uri }),
      () => setPhoto({ missing: true }),
    );
  }, [photos, name]);
  return photo;
}
