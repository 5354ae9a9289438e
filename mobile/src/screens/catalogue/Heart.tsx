import type { Product } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement, ReactNode } from 'react';
import { toFailure } from '../../api/failure';
import { favouritesApi } from '../../api/favourites';
import { failureText } from '../../components/failureText';
import { RefreshFailure } from '../../components/product/RefreshFailure';
import { usePrompts } from '../../components/Prompts';
import { IconButton } from '../../components/ui/IconButton';
import { useWords } from '../../i18n/useWords';
import { tick } from '../../platform/feedback';
import { runAfterSignIn, useSignInFirst } from '../../session/useSignInFirst';
import { useUser } from '../../store/hooks';

/** Adds or removes a favourite. A visitor signs in first, and the product is then added. */
export function Heart({ product, onCard }: { product: Product; onCard?: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { toast } = usePrompts();
  const signInFirst = useSignInFirst();
  const [setFavourite, { isLoading }] = favouritesApi.useSetFavouriteMutation();
  const { isFavourite, isUnknown } = favouritesApi.useFavouritesQuery(undefined, {
    skip: useUser() === null,
    // A heart mounts with every card that scrolls into view.
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData, error }) => ({
      isUnknown: !currentData && error !== undefined,
      isFavourite: currentData?.some(({ id }) => id === product.id) ?? false,
    }),
  });

  const save = async (favourite: boolean): Promise<void> => {
    tick();
    const { error } = await setFavourite({ product, favourite });
    if (error && toFailure(error).code === 'unauthenticated')
      return runAfterSignIn(() => void save(favourite));
    if (error) return toast(failureText(words, error), { failed: true });
    if (favourite) return toast(t('catalogue.favourites.added'));
    toast(t('catalogue.favourites.removed'), {
      action: { label: t('catalogue.undo'), onPress: () => void save(true) },
    });
  };
  const toggle = (): void => {
    // Two requests under way could reach the shop in either order.
    if (!isLoading) signInFirst(() => void save(!isFavourite));
  };

  const action = t(isFavourite ? 'catalogue.favourites.remove' : 'catalogue.favourites.add');
  const label = onCard ? `${action}: ${product.name}` : action;
  const notFilled = isUnknown ? 'heart-half-outline' : 'heart-outline';
  return (
    <IconButton
      bare={onCard}
      icon={isFavourite ? 'heart' : notFilled}
      tone={isFavourite ? 'down' : 'text'}
      label={isUnknown ? `${label}. ${t('catalogue.favourites.unknown')}` : label}
      onPress={toggle}
    />
  );
}

/** Says why the hearts do not show which products are favourites. */
export function FavouritesFailure(): ReactNode {
  const { t } = useWords();
  const query = favouritesApi.useFavouritesQuery(undefined, { skip: useUser() === null });
  return !query.currentData && <RefreshFailure query={query} message={t('catalogue.favourites.unknown')} />;
}
