/** These emoji are heads alone, so they are given shoulders. */
const HEAD_PATTERN = /^(man|woman|boy|girl|old-man|old-woman)-(light|medium)$/;

export function Picture({ name, className = '' }: { name: string; className?: string }) {
  const head = HEAD_PATTERN.exec(name)?.[1];
  return (
    <div className={`picture ${className} ${head ? `person ${head}` : ''}`}>
      <img src={`/emoji/${name}`} alt="" />
    </div>
  );
}

/** The first of `pictures` on a disc, with the others around it. */
export function PictureGroup({ pictures }: { pictures: string[] }) {
  return (
    <div className="picture-group">
      {pictures.map((name, index) => (
        <Picture key={index} name={name} />
      ))}
    </div>
  );
}
