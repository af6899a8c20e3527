import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/ui";
import { usePlacing } from "@/src/hooks/usePlacing";
import { isNotAllowed } from "@/src/verdict/shading";

/** Stands under the reasons, so it is itself the confirmation of a slot that is not allowed. */
export function PlaceButton({ container, slot, look, onPlace }) {
  const { t } = useTranslation();
  const place = usePlacing();
  const anyway = isNotAllowed(look);
  const press = () => {
    onPlace(slot);
    place(container, slot, { warned: true });
  };
  return (
    <Button
      grow
      kind={anyway ? "danger" : "primary"}
      label={t(anyway ? "bay.placeAnyway" : "bay.place")}
      disabled={!look}
      onPress={press}
      testID="place"
    />
  );
}
