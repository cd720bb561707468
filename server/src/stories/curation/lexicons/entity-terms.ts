import { parseList } from '../phrases.js';

/** Splits a text with one comma-separated list per semicolon. */
function parseGroups(text: string): string[][] {
  return text.split(';').map(parseList);
}

/**
 * Names that have aliases, span several words or are dictionary words. Each group is compared as
 * one term, its first.
 */
export const NAME_GROUPS = parseGroups(`
  algorand, algo; apecoin, ape; aptos, apt; arbitrum, arb; avalanche, avax;
  axie infinity, axie, axs; bitcoin cash, bch; bittensor, tao;
  bnb, binance coin, binance smart chain, bnb chain, bsc; celestia, tia; chainlink; chiliz, chz;
  cosmos, atom; cronos, cro; curve, crv; decentraland, mana; eigenlayer, eigen; ethena, ena;
  ethereum classic; ethereum name service, ens; fantom, ftm; filecoin, fil; floki, floki inu;
  hedera, hbar; helium, hnt; immutable, imx; injective, inj; internet computer, icp; jupiter, jup;
  layerzero, zro; lido, ldo; litecoin, ltc; makerdao, mkr; mantle, mnt; mantra, om; monero, xmr;
  near protocol; pi, pi coin, pi network; polkadot, dot; polygon, matic; pump fun, pumpfun;
  starknet, strk; stellar, xlm; sushiswap, sushi; synthetix, snx;
  terra classic, luna classic, lunc, terra luna classic; tezos, xtz; thorchain, rune;
  toncoin, the open network, ton; uniswap, uni; vechain, vet; wbtc, wrapped bitcoin, wrapped btc;
  worldcoin, wld; world liberty financial, wlfi, world liberty; xrp ledger, xrpl;

  ark, ark invest; bored ape yacht club, bayc, bored ape; circle; deutsche bank; fidelity;
  franklin, franklin templeton; galaxy; goldman sachs, goldman; htx, huobi; jpmorgan, jp morgan;
  morgan stanley; mt gox; standard chartered, stanchart; stripe; three arrows capital, 3ac;
  tornado cash; telegram;

  arthur hayes, hayes; brad garlinghouse, garlinghouse; brian armstrong, armstrong; cathie wood;
  changpeng zhao, cz, zhao; charles hoskinson, hoskinson; do kwon, kwon; donald trump, trump;
  elon musk, elon, musk; gary gensler, gensler; jerome powell, powell; justin sun;
  larry fink, fink; michael saylor, saylor; nayib bukele, bukele; pavel durov, durov;
  peter brandt, brandt; peter schiff, schiff; raoul pal; robert kiyosaki, kiyosaki;
  sam bankman fried, bankman fried, sbf; vitalik buterin, buterin, vitalik;

  central bank; doj, department of justice, justice department; european central bank, ecb;
  federal reserve, fed; imf, international monetary fund; wall street; white house;

  argentina, argentine; australia, australian; brazil, brazilian; canada, canadian; china, chinese;
  el salvador, salvadoran; eu, europe, european, european union; france, french; germany, german;
  hong kong, hk; india, indian; indonesia, indonesian; iran, iranian; israel, israeli;
  italy, italian; japan, japanese; kenya, kenyan; netherlands, dutch; new york, ny;
  nigeria, nigerian; north korea, dprk, north korean; russia, russian;
  south korea, korea, korean, south korean; spain, spanish; switzerland, swiss; thailand, thai;
  turkey, turkish; uae, united arab emirates; uk, britain, british, united kingdom;
  ukraine, ukrainian
`);

/** Names in so many headlines that they identify an event no more than an ordinary word does. */
export const FREQUENT_NAME_GROUPS = parseGroups(`
  cardano, ada; dogecoin, doge; ripple; sec, securities and exchange commission;
  shiba, shib, shiba inu; solana, sol; tether, usdt; tron, trx; xrp
`);

/** Technical terms that the dictionary lacks or splits, and that are not names. */
export const JARGON_GROUPS = parseGroups(`
  airdrop; app; cbdc, central bank digital currency; cfo; cto; dapp;
  decentralized, decentralised, decentralization; dex, decentralized exchange;
  etp; evm, ethereum virtual machine; fintech; hard fork, hardfork; hashrate, hash rate;
  ipo, go public, initial public offering; l1, layer one; l2, layer two; liquidity; mainnet;
  market cap, market capitalization; metaverse; multichain, cross chain; onchain, on chain;
  open interest; perpetual, perp; presale; q1, first quarter; q2, second quarter;
  q3, third quarter; q4, fourth quarter; quantum computing, quantum computer; roadmap; rollup;
  rwa, real world asset; smart contract; testnet;
  tokenize, tokenise, tokenization; tokenomics;
  tvl, total value locked; validator; wells notice
`);
